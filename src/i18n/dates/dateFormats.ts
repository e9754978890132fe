import { defineTranslations } from '../translations';
import { enDateFormat } from './enDateFormat';
import { zhTwDateFormat } from './zhTwDateFormat';

export const dateFormats = defineTranslations(zhTwDateFormat, enDateFormat);
