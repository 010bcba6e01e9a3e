export const WINDOW_SIZES = {
  'small-phone': { width: 360, height: 740 },
  phone: { width: 390, height: 844 },
  'portrait-tablet': { width: 820, height: 1180 },
  tablet: { width: 1180, height: 820 },
};
