import { Presets, SingleBar } from 'cli-progress';

/** Starts a bar on stderr. Without a terminal, it prints one line every 10 seconds. */
export function startProgressBar(label: string, total: number): SingleBar {
  const bar = new SingleBar(
    {
      format: `${label} {bar} {percentage}% ({value}/{total})`,
      barsize: 20,
      noTTYOutput: true,
      notTTYSchedule: 10_000,
    },
    Presets.shades_classic,
  );
  bar.start(total, 0);
  return bar;
}
