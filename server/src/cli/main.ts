import { Command } from 'commander';
import { exitWithError } from '../lib/operator-error.ts';
import { registerAdsCommands } from './ads.commands.ts';
import { registerAlertsCommands } from './alerts.commands.ts';
import { registerClassifierCommands } from './classifier.commands.ts';
import { registerModerationCommands } from './moderation.commands.ts';
import { registerPlacesCommands } from './places.commands.ts';
import { registerSpeciesCommands } from './species.commands.ts';
import { registerTerrainCommands } from './terrain.commands.ts';

const program = new Command('pinecap')
  .description('Pinecap operator commands')
  .showHelpAfterError();
registerAdsCommands(program);
registerAlertsCommands(program);
registerClassifierCommands(program);
registerModerationCommands(program);
registerPlacesCommands(program);
registerSpeciesCommands(program);
registerTerrainCommands(program);

await program.parseAsync().catch(exitWithError);
