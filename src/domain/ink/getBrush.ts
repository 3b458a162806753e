import type { Brush } from '@/schemas/ink/inkDocument';
import type { InkPreferences } from '@/schemas/ink/inkPreferences';

const widths = {
    pen: { fine: 24, medium: 44, broad: 84 },
    highlighter: { fine: 180, medium: 320, broad: 500 }
};

export function getBrush(tool: Brush['tool'], preferences: InkPreferences): Brush {
    return { tool, color: preferences[`${tool}Color`], width: widths[tool][preferences.size] };
}
