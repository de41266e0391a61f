import { useWindowDimensions } from 'react-native';

/** Whether this is a short phone, on which trimmings give way to content. */
export const useCompact = (): boolean => useWindowDimensions().height < 680;
