import type { Command } from 'commander';

export function registerSpeciesCommands(_program: Command): void {}
