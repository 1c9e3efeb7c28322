import Accessibility from 'lucide-react-native/icons/accessibility';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Building2 from 'lucide-react-native/icons/building-2';
import Coffee from 'lucide-react-native/icons/coffee';
import Cross from 'lucide-react-native/icons/cross';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Landmark from 'lucide-react-native/icons/landmark';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Toilet from 'lucide-react-native/icons/toilet';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trees from 'lucide-react-native/icons/trees';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import Utensils from 'lucide-react-native/icons/utensils';

import type {
  Category,
  Feature,
  PlaceSummary,
  Subcategory,
} from '@/api/generated/model';
import type {IconGlyph} from '@/components/Icon';

export const CATEGORY_ICONS: Record<Category, IconGlyph> = {
  foodAndDrink: Utensils,
  shops: ShoppingBag,
  lodging: BedDouble,
  health: Cross,
  culture: Landmark,
  transport: TrainFront,
  publicOffices: Building2,
  leisure: Trees,
};

const SUBCATEGORY_ICONS: Partial<Record<Subcategory, IconGlyph>> = {
  bar: Coffee,
  cafe: Coffee,
  pastryShop: Coffee,
  publicToilet: Toilet,
};

export const FEATURE_ICONS: Record<Feature, IconGlyph> = {
  stepFree: Accessibility,
  ramp: TriangleRight,
  toilet: Toilet,
  lift: ArrowUpDown,
  parking: SquareParking,
  wideDoors: DoorOpen,
};

export function getPlaceIcon(
  place: Pick<PlaceSummary, 'category' | 'subcategory'>,
): IconGlyph {
  return SUBCATEGORY_ICONS[place.subcategory] ?? CATEGORY_ICONS[place.category];
}
