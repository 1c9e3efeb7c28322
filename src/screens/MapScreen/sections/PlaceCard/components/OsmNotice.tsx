import MapIcon from 'lucide-react-native/icons/map';
import {useTranslation} from 'react-i18next';

import type {OsmAccess} from '@/api/generated/model';
import {Notice} from '@/components/Notice';
import {describeOsmAccess} from '@/features/placeCard/evidenceText';

export function OsmNotice({osm}: {osm: OsmAccess}) {
  const {i18n} = useTranslation();
  const message = describeOsmAccess(i18n, osm);
  return message && <Notice tone="neutral" icon={MapIcon} message={message} />;
}
