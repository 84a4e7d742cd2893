import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

/** A user's choices that describe this phone, and so are never synced. Each has a default. */
export const deviceSettingsSchema = z.object({
  biometricsEnabled: z.boolean().default(false),
  /** The offer to turn on contacts sync waits for the first saved client. */
  contactsOffer: z.enum(['waiting', 'shown', 'answered']).default('waiting'),
  contactsSyncEnabled: z.boolean().default(false),
  hasAskedForNotifications: z.boolean().default(false),
});

export type DeviceSettings = z.output<typeof deviceSettingsSchema>;

export const deviceSettingsSlice = createSlice({
  name: 'deviceSettings',
  initialState: deviceSettingsSchema.parse({}),
  reducers: {
    deviceSettingsChanged: (state, { payload }: PayloadAction<Partial<DeviceSettings>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { deviceSettingsChanged } = deviceSettingsSlice.actions;
