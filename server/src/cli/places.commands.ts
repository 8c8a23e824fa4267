import type { Command } from 'commander';

export function registerPlacesCommands(_program: Command): void {}
