// Fails unless dist/ holds a bundle for every platform whose source map lists no development or test file.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

for (const platform of ['ios', 'android', 'web']) {
    const directory = path.join('dist/_expo/static/js', platform);
    const sources = readdirSync(directory)
        .filter((fileName) => fileName.endsWith('.map'))
        .flatMap(
            (fileName) =>
                sourceMapSchema.parse(JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'))).sources
        );
    if (!sources.includes('/src/App.tsx')) {
        throw new Error(`The source maps in ${directory} do not list /src/App.tsx`);
    }
    const forbiddenSources = sources.filter((source) => /^\/(dev|test|benchmarks|server)\//.test(source));
    if (forbiddenSources.length > 0) {
        throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
    }
    console.log(`${platform}: ${sources.length} source files, none from dev/, test/, benchmarks/ or server/`);
}
