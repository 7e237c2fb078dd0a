/* React Native's defaults, for the plain elements of primitives.web.tsx. */
:where(.box) {
	display: flex;
	flex-direction: column;
	flex-shrink: 0;
	align-content: flex-start;
	position: relative;
	min-width: 0;
	min-height: 0;
}

:where(.words) {
	min-width: 0;
	white-space: pre-wrap;
	overflow-wrap: break-word;
}

:where(.glyph) {
	flex-shrink: 0;
}

.glyph::before {
	content: attr(data-glyph);
}

/* A covered screen keeps its layout, so that going back to it does not lay out its lists again. */
[aria-hidden='true'][style*='display: none'] {
	display: flex !important;
	content-visibility: hidden;
	opacity: 0;
	pointer-events: none !important;
}
