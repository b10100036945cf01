import { space } from '@/constants/tokens';

/** Brings a view to the top of the ScrollView that holds it. */
export const scrollToView = (scroller, view) =>
  view?.measureLayout(scroller.getInnerViewRef(), (_x, y) => scroller.scrollTo({ y: y - space.lg }));
