import { AD_PLACEMENTS } from '@pinecap/contracts/ads';
import { type Command, Option } from 'commander';
import { type AdFields, AdInventory } from '../modules/ads/ad-inventory.service.ts';
import { readInputFile } from './read-input-file.ts';
import { runWithDependencies } from './run-command.ts';

function runWithInventory(action: (inventory: AdInventory) => Promise<void>): Promise<void> {
  return runWithDependencies((dependencies) => action(new AdInventory(dependencies)));
}

async function printAds(inventory: AdInventory): Promise<void> {
  const ads = await inventory.listAds();
  if (ads.length === 0) console.log('No ads. Add one with add-ad.');
  for (const ad of ads) {
    const reports = ad.reports.map(({ reason, reportCount }) => `${reportCount} ${reason}`);
    console.log(`${ad.id}  ${ad.placement}`);
    console.log(`  ${ad.advertiser}: ${ad.headline} <${ad.linkUrl}>`);
    console.log(
      `  views: ${ad.viewCount}  taps: ${ad.tapCount}  reports: ${reports.join(', ') || 0}`,
    );
  }
}

export function registerAdsCommands(program: Command): void {
  program
    .command('add-ad')
    .description('add a creative and print its id')
    .argument('<file>', 'an MP4 for video, an image for banner and app_open')
    .addOption(
      new Option('--placement <name>', 'where it shows')
        .choices(AD_PLACEMENTS)
        .makeOptionMandatory(),
    )
    .requiredOption('--advertiser <name>', 'at most 30 characters')
    .requiredOption('--headline <text>', 'at most 40 characters')
    .requiredOption('--link-url <url>', 'the https address that a tap opens')
    .action(async (filePath: string, fields: AdFields) => {
      const bytes = await readInputFile(filePath);
      await runWithInventory(async (inventory) =>
        console.log(await inventory.addAd(fields, bytes)),
      );
    });

  program
    .command('list-ads')
    .description('print each creative with its views, taps and reports')
    .action(() => runWithInventory(printAds));

  program
    .command('remove-ad')
    .description('delete a creative with its counts and reports')
    .argument('<id>')
    .action(async (adId: string) => {
      await runWithInventory((inventory) => inventory.removeAd(adId));
      console.log(`Removed ad ${adId}`);
    });
}
