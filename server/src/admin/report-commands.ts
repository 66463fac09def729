import { basename } from 'node:path/posix';
import { idSchema, reportTargetTypeSchema } from '@dinfa/core';
import type { INestApplicationContext } from '@nestjs/common';
import { Option, type Command } from 'commander';
import type { ReviewItem } from '../community/reports/reports.repository';
import { ReportsService } from '../community/reports/reports.service';
import { DirectoryMediaStorage } from '../media/directory-media-storage';
import { MediaStorage } from '../media/media-storage';
import { setCommandAction, type AdminContext } from './admin-command';

const REVIEW_COMMANDS = [
  { name: 'restore', status: 'published', description: 'publish a post or comment again' },
  { name: 'remove', status: 'deleted', description: 'delete a post or comment' },
] as const;

/** Escapes control characters, so that users' text cannot control the operator's terminal. */
function quoteText(text: string): string {
  return JSON.stringify(text).replace(/[\p{Cc}\p{Bidi_Control}]/gu, encodeURIComponent);
}

function formatReviewItem(item: ReviewItem): string {
  return [
    `${item.targetType} ${item.targetId} (${item.status})`,
    `  author: ${quoteText(item.authorName)} ${item.authorId}`,
    `  text:   ${quoteText(item.text)}`,
    ...item.photoPaths.map((path) => `  photo:  ${basename(path)}`),
    ...item.reasons.map((reason) => `  report: ${quoteText(reason)}`),
  ].join('\n');
}

/** The API does not serve the photos of a hidden post, so the operator reviews copies. */
async function copyPhotos(
  app: INestApplicationContext,
  items: ReviewItem[],
  outputDirectory: string,
): Promise<void> {
  const output = new DirectoryMediaStorage(outputDirectory);
  for (const path of items.flatMap((item) => item.photoPaths)) {
    const bytes = await app.get(MediaStorage).readFile(basename(path));
    if (bytes) await output.writeFile(basename(path), bytes);
  }
}

function parseTargetId(argument: string | undefined): string {
  const targetId = idSchema.safeParse(argument).data;
  if (!targetId) throw new Error(`TARGET_ID must be a UUID, received "${argument}"`);
  return targetId;
}

export function addReportCommands(program: Command, context: AdminContext): void {
  const reports = program.command('reports').description('review reported posts and comments');

  const listCommand = reports
    .command('list')
    .description('list hidden and reported content')
    .option(
      '--photo-directory <directory>',
      'copy the photos of the listed posts to this directory',
    );
  setCommandAction(listCommand, context, {
    runCommand: async (app, command) => {
      const items = await app.get(ReportsService).listReviewItems();
      const { photoDirectory } = command.opts();
      if (photoDirectory) await copyPhotos(app, items, photoDirectory);
      return items;
    },
    formatResult: (items) => items.map(formatReviewItem).join('\n\n') || 'Nothing to review',
  });

  for (const { name, status, description } of REVIEW_COMMANDS) {
    const typeOption = new Option('--type <type>', 'needed if a post and a comment share the id');
    const reviewCommand = reports
      .command(name)
      .description(`${description} and close its reports`)
      .argument('<TARGET_ID>', 'the id of the post or comment')
      .addOption(typeOption.choices(reportTargetTypeSchema.options));
    setCommandAction(reviewCommand, context, {
      runCommand: (app, command) =>
        app.get(ReportsService).applyReview({
          targetId: parseTargetId(command.args[0]),
          targetType: command.opts().type,
          status,
        }),
      formatResult: (review) => `${review.targetType} ${review.targetId} is ${review.status}`,
    });
  }
}
