@import "tailwindcss/utilities.css" source(none);
@source "../components";
@source "../routes";
@plugin "./palettePlugin.ts";

/* One spacing unit is one point: p-15 is 15 points and h-44 is 44. */
@theme inline {
  --spacing: 1px;
  --radius-sm: 5px;
  --radius-md: 10px;
  --radius-lg: 15px;
  --radius-full: 999px;
  --font-regular: Barlow_400Regular;
  --font-strong: Barlow_600SemiBold;
  --font-display: BarlowCondensed_600SemiBold;
  --shadow-card: 0 2px 4px rgba(0, 0, 0, 0.06);
}
