import type { Api } from '../../http/api.ts';
import type { RateLimiter, RateLimitRule } from '../../lib/rate-limiter.ts';
import type { DataExportService } from './data-export.service.ts';

const DATA_EXPORT_LIMIT: RateLimitRule = { name: 'data export', maxCount: 10, windowSeconds: 3600 };

export function registerDataExportRoutes(
  api: Api,
  dataExport: DataExportService,
  rateLimiter: RateLimiter,
): void {
  api.get(
    '/accounts/me/export',
    { schema: { summary: 'Download all data and photos of the account as a ZIP file' } },
    async ({ accountId }, reply) => {
      await rateLimiter.consume(DATA_EXPORT_LIMIT, accountId);
      const archive = await dataExport.createArchive(accountId);
      return reply.type('application/zip').send(archive);
    },
  );
}
