import { foldText } from '@/domain/text';

const MAX_BASE_NAME_LENGTH = 100;

/** ASCII only, so that the name survives every file system and messaging app. */
export function buildFileName(title: string, extension: string): string {
  const words = foldText(title).match(/[a-z0-9]+/g) ?? ['bitiki'];
  return `${words.join('-').slice(0, MAX_BASE_NAME_LENGTH)}.${extension}`;
}

export const WORKBOOK_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
