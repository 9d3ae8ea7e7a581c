import { rawTimeZones } from '@vvo/tzdb'
import Joi from 'joi'

import { createTextSchema, idSchema, nameSchema, numberSchema } from '@domain/common/schemas'

import { type Equipment, MAX_LATITUDE_DEG, MAX_LONGITUDE_DEG, type Site } from './types'

const TAG_CODE_MAX_LENGTH = 32
const TAG_LOCATION_MAX_LENGTH = 120

export type SiteForm = Pick<Site, 'name' | 'timeZone' | 'lat' | 'lng'>
export type EquipmentForm = Pick<Equipment, 'siteId' | 'name' | 'model' | 'tagCode' | 'tagLocation'>

/** `group` holds the aliases that devices still report, such as `Asia/Calcutta`. */
const TIME_ZONE_NAMES = new Set([
  'UTC',
  'Etc/UTC',
  'GMT',
  ...rawTimeZones.flatMap(({ name, group }) => [name, ...group])
])

/** Converts a name to its IANA capitalisation. The default message would list every zone. */
export const timeZoneSchema = Joi.string()
  .trim()
  .valid(...TIME_ZONE_NAMES)
  .insensitive()
  .messages({ 'any.only': '{{#label}} must be an IANA time zone name' })

export const siteFormSchema = Joi.object<SiteForm>({
  name: nameSchema,
  timeZone: timeZoneSchema,
  lat: numberSchema.min(-MAX_LATITUDE_DEG).max(MAX_LATITUDE_DEG).allow(null),
  lng: Joi.when('lat', {
    is: null,
    then: Joi.valid(null),
    otherwise: numberSchema.min(-MAX_LONGITUDE_DEG).max(MAX_LONGITUDE_DEG)
  })
})

export const equipmentFormSchema = Joi.object<EquipmentForm>({
  siteId: idSchema,
  name: nameSchema,
  model: nameSchema.allow(''),
  tagCode: createTextSchema(TAG_CODE_MAX_LENGTH),
  tagLocation: createTextSchema(TAG_LOCATION_MAX_LENGTH).allow('')
})
