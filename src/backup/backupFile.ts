import * as z from 'zod';
import { FileRefusal, MEGABYTE, type FileFormat } from '../text/fileText';
import { moment } from '../types/fields';
import {
  FORMAT_VERSION,
  RECORD_KINDS,
  RECORD_SCHEMAS,
  type RecordLists,
} from '../types/records';
import { settingsSchema, type Settings } from '../types/settings';

/** No file may give the token away, or choose the server that the user's text goes to. */
const portableSettings = settingsSchema
  .omit({ serverAddress: true, accessToken: true })
  .partial();

const envelope = z.object({
  app: z.literal('wayword'),
  format: z.int().min(1),
});

const recordLists: z.ZodType<RecordLists> = z.strictObject(
  Object.fromEntries(
    RECORD_KINDS.map(kind => [kind, z.array(RECORD_SCHEMAS[kind]).optional()]),
  ),
);

const backupSchema = envelope.extend({
  createdAt: moment,
  settings: portableSettings,
  records: recordLists,
});
export type Backup = z.infer<typeof backupSchema>;

export const writeBackup = (records: RecordLists, settings: Settings) =>
  JSON.stringify({
    app: 'wayword',
    format: FORMAT_VERSION,
    createdAt: new Date().toISOString(),
    settings: portableSettings.parse(settings),
    records,
  } satisfies Backup);

const NOT_A_BACKUP = "This file isn't a Wayword backup, or it was cut short.";

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new FileRefusal(NOT_A_BACKUP);
  }
}

/** Accepts a file only if every record in it is sound. */
export const backupFormat: FileFormat<Backup> = {
  maxBytes: 256 * MEGABYTE,
  notText: NOT_A_BACKUP,
  parse(text) {
    const json = parseJson(text);
    const format = envelope.safeParse(json).data?.format;
    if (!format) {
      throw new FileRefusal(NOT_A_BACKUP);
    }
    if (format > FORMAT_VERSION) {
      throw new FileRefusal(
        'This backup is from a newer Wayword. Update the app, then restore it.',
      );
    }
    const { data, error } = backupSchema.safeParse(json);
    if (!data) {
      const [part = 'contents', kind] = error.issues[0]?.path ?? [];
      const place = String(part === 'records' ? (kind ?? part) : part);
      throw new FileRefusal(
        `This backup is damaged (in its ${place}), so nothing was restored.`,
      );
    }
    return data;
  },
};
