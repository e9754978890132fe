import type { TableItem } from '../../content/guide';
import type { Language } from '../../domain/language';
import { guideStrings } from '../../i18n/strings/guide';

export function formatTableItem({ kind, label, count }: TableItem, language: Language): string {
  if (count === undefined) return label[language];
  const { formatItemCount, formatKindCount } = guideStrings[language];
  const formatCount = kind === 'fruit' ? formatKindCount : formatItemCount;
  return formatCount(label[language], count);
}
