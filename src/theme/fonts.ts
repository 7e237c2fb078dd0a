export const FONTS = {
	regular: 'ReadexPro_400Regular',
	medium: 'ReadexPro_500Medium',
	semibold: 'ReadexPro_600SemiBold',
	bold: 'ReadexPro_700Bold',
} as const;
