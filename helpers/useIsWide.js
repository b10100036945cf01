import { useWindowDimensions } from 'react-native';
import { size } from '@/constants/tokens';

/** Whether the window has room for a list beside its detail. */
export const useIsWide = () => useWindowDimensions().width >= size.wideFrom;
