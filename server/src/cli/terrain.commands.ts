import type { Command } from 'commander';

export function registerTerrainCommands(_program: Command): void {}
