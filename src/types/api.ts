import type { components } from './api.generated';

export type Schemas = components['schemas'];

export type Collection = Schemas['Collection'];
export type PushEntry = Schemas['PushRequest']['entries'][number];
export type LocationFix = Schemas['LocationFix'];
export type Role = Schemas['Role'];
export type TemplateItem = Schemas['TemplateItem'];
