import type { Command } from 'commander';

export function registerAdsCommands(_program: Command): void {}
