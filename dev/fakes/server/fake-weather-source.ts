import type { WeatherSource } from '@pinecap/server/modules/alerts/weather-source.ts';

export class FakeWeatherSource implements WeatherSource {}
