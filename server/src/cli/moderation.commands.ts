import type { Command } from 'commander';

export function registerModerationCommands(_program: Command): void {}
