import type { CommandSource } from './CommandSource';

/** React Native reports no hardware key presses outside text inputs. */
export const systemCommandSource: CommandSource | null = null;
