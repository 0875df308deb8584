export const fonts = {
  regular: 'Poppins-Regular',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
} as const;

/** Text follows the system's size up to this factor; in shapes of a fixed size, up to `fitted`. */
export const fontGrowth = {free: 2, fitted: 1.2} as const;
