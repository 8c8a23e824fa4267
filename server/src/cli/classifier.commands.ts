import type { Command } from 'commander';

export function registerClassifierCommands(_program: Command): void {}
