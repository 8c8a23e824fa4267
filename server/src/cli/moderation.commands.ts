import { writeFile } from 'node:fs/promises';
import { idSchema } from '@pinecap/contracts/common';
import { CONTENT_TYPES, type ContentType } from '@pinecap/contracts/finds';
import { Argument, type Command, InvalidArgumentError } from 'commander';
import { OperatorError } from '../lib/operator-error.ts';
import { ModerationService } from '../modules/moderation/index.ts';
import { runWithDependencies } from './run-command.ts';

const MAX_LISTED_ITEMS = 100;

export function registerModerationCommands(program: Command): void {
  program
    .command('list-reports')
    .description(`List the ${MAX_LISTED_ITEMS} finds and spots with the most open reports`)
    .action(listReports);

  program
    .command('export-reported-photo')
    .description('Save the photo of a reported find for review')
    .argument('<id>', 'id of the find', parseId)
    .argument('<output-path>', 'JPEG file to create')
    .action(exportReportedPhoto);

  program
    .command('remove-content')
    .description('Delete a find, or take a spot off the wall permanently')
    .addArgument(createTypeArgument())
    .argument('<id>', 'id from list-reports', parseId)
    .action(removeContent);

  program
    .command('dismiss-reports')
    .description('Close the reports on a find or a spot and keep the content')
    .addArgument(createTypeArgument())
    .argument('<id>', 'id from list-reports', parseId)
    .action(dismissReports);
}

function createTypeArgument(): Argument {
  return new Argument('<type>', 'type from list-reports').choices(CONTENT_TYPES);
}

function parseId(text: string): string {
  const result = idSchema.safeParse(text);
  if (!result.success) throw new InvalidArgumentError('Expected a UUID.');
  return result.data;
}

function runWithModeration(action: (moderation: ModerationService) => Promise<void>) {
  return runWithDependencies((dependencies) => action(new ModerationService(dependencies)));
}

function listReports() {
  return runWithModeration(async (moderation) => {
    const items = await moderation.listReportedContent(MAX_LISTED_ITEMS);
    if (items.length === 0) console.log('No open reports.');
    // Logging an object escapes the terminal control characters in users' text.
    for (const item of items) console.log(item);
  });
}

function exportReportedPhoto(findId: string, outputPath: string) {
  return runWithModeration(async (moderation) => {
    const jpeg = await moderation.readReportedPhoto(findId);
    await writeFile(outputPath, jpeg, { flag: 'wx' }).catch((cause: Error) => {
      throw new OperatorError(`Cannot create ${outputPath} (${cause.message}).`, { cause });
    });
    console.log(`Saved ${outputPath}.`);
  });
}

function removeContent(contentType: ContentType, contentId: string) {
  return runWithModeration(async (moderation) => {
    if (contentType === 'find') await moderation.deleteFind(contentId);
    else await moderation.removeSpotFromWall(contentId);
    console.log(`Removed ${contentType} ${contentId}.`);
  });
}

function dismissReports(contentType: ContentType, contentId: string) {
  return runWithModeration(async (moderation) => {
    console.log(`Dismissed reports: ${await moderation.dismissReports(contentType, contentId)}.`);
  });
}
