import {z} from 'zod';

export const secretSetting = z.string().min(32, 'expected at least 32 characters; make them with `openssl rand -hex 32`');

export const countSetting = z.coerce.number().int().positive();
