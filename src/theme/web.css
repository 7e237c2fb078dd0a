/* React Native's defaults, for the plain elements of primitives.web.tsx. */
:where(.box) {
	display: flex;
	flex-direction: column;
	flex-shrink: 0;
	align-content: flex-start;
	align-items: stretch;
	min-width: 0;
	min-height: 0;
}

button.box {
	touch-action: manipulation;
}

:where(.words) {
	min-width: 0;
	white-space: pre-wrap;
	overflow-wrap: break-word;
}

/* Arabic tails hang below the line, where a line limit would cut them off. */
.words:is(.truncate, .line-clamp-2, .line-clamp-3) {
	padding-bottom: 0.12em;
	margin-bottom: -0.12em;
}

.glyph {
	flex-shrink: 0;
	font-family: ionicons;
	line-height: normal;
}

.mirrored {
	scale: -1 1;
}

.glyph::before {
	content: attr(data-glyph);
}

/* A screen of screen-stack.web.tsx. */
.layer {
	position: absolute;
	inset: 0;
	contain: strict;
}

/* A covered screen or tab keeps its layout, so that going back does not lay out its lists again. */
.covered,
[aria-hidden='true'][style*='display: none'] {
	display: flex !important;
	content-visibility: hidden;
	opacity: 0;
	z-index: -1;
}
