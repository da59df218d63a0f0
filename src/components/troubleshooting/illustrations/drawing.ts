export const DRAWING_WIDTH = 160;
export const DRAWING_HEIGHT = 100;

// Light and shade on paint are the same in both themes.
export const HIGHLIGHT_COLOR = '#FFFFFF';
export const SHADOW_COLOR = '#000000';

export type DrawingProps = { color: string };
export type Point = { x: number; y: number };
