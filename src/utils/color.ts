/** Returns the channels of a `#RRGGBB` color as `R G B`, the form that Tailwind variables take. */
export function getRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

/** Returns a `#RRGGBB` color with `opacity` (0 to 1) as `#RRGGBBAA`. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
