import {dateExceptionSchema, trainingLocationSchema, weeklyHoursSchema} from '@repside/contract/inputs/availability';
import {idParamsSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {addDateException, listDateExceptions, removeDateException, updateDateException} from '#server/services/AvailabilityService/dateExceptions';
import {
  addTrainingLocation, listTrainingLocations, removeTrainingLocation, updateTrainingLocation,
} from '#server/services/AvailabilityService/trainingLocations';
import {getWeeklyHours, saveWeeklyHours} from '#server/services/AvailabilityService/weeklyHours';
import {availabilitySchema, exceptionSchema, locationSchema} from './availabilitySchemas';

export const availabilityRoutes: Route[] = [
  defineRoute({
    operationId: 'getAvailability',
    method: 'GET',
    url: '/availability',
    audience: ['trainer'],
    response: availabilitySchema,
    async handle({context, viewer}) {
      const [hours, exceptions, locations] = await Promise.all([
        getWeeklyHours(context, viewer.id),
        listDateExceptions(context, viewer),
        listTrainingLocations(context, viewer.id),
      ]);
      return {...hours, exceptions, locations};
    },
  }),
  defineRoute({
    operationId: 'saveWeeklyHours',
    method: 'PUT',
    url: '/availability/hours',
    audience: ['trainer'],
    body: weeklyHoursSchema,
    handle: ({context, viewer, body}) => saveWeeklyHours(context, viewer.id, body),
  }),
  defineRoute({
    operationId: 'addDateException',
    method: 'POST',
    url: '/availability/exceptions',
    audience: ['trainer'],
    body: dateExceptionSchema,
    response: exceptionSchema,
    handle: ({context, viewer, body}) => addDateException(context, viewer, body),
  }),
  defineRoute({
    operationId: 'updateDateException',
    method: 'PUT',
    url: '/availability/exceptions/:id',
    audience: ['trainer'],
    params: idParamsSchema,
    body: dateExceptionSchema,
    response: exceptionSchema,
    handle: ({context, viewer, params, body}) => updateDateException(context, viewer, params.id, body),
  }),
  defineRoute({
    operationId: 'removeDateException',
    method: 'DELETE',
    url: '/availability/exceptions/:id',
    audience: ['trainer'],
    params: idParamsSchema,
    handle: ({context, viewer, params}) => removeDateException(context, viewer, params.id),
  }),
  defineRoute({
    operationId: 'addTrainingLocation',
    method: 'POST',
    url: '/availability/locations',
    audience: ['trainer'],
    body: trainingLocationSchema,
    response: locationSchema,
    handle: ({context, viewer, body}) => addTrainingLocation(context, viewer.id, body),
  }),
  defineRoute({
    operationId: 'updateTrainingLocation',
    method: 'PUT',
    url: '/availability/locations/:id',
    audience: ['trainer'],
    params: idParamsSchema,
    body: trainingLocationSchema,
    response: locationSchema,
    handle: ({context, viewer, params, body}) => updateTrainingLocation(context, viewer.id, params.id, body),
  }),
  defineRoute({
    operationId: 'removeTrainingLocation',
    method: 'DELETE',
    url: '/availability/locations/:id',
    audience: ['trainer'],
    params: idParamsSchema,
    handle: ({context, viewer, params}) => removeTrainingLocation(context, viewer.id, params.id),
  }),
];
