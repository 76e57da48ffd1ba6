import {SELECTABLE_ROLES} from '@repside/contract/roles';
import {CSV_KINDS} from '@repside/contract/teams';
import {z} from 'zod';
import {idParamsSchema, uploadedFileSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {IMPORT_ROW_STATUSES} from '#server/rules/teams/csvTable';
import {exportFile} from '#server/services/TeamService/csvExport';
import {importFile, previewImport} from '#server/services/TeamService/csvImport';

const csvParamsSchema = idParamsSchema.extend({kind: z.enum(CSV_KINDS)});
const csvBodySchema = z.object({file: uploadedFileSchema});

export const teamCsvRoutes: Route[] = [
  defineRoute({
    operationId: 'previewTeamImport',
    method: 'POST',
    url: '/teams/:id/imports/:kind/preview',
    audience: SELECTABLE_ROLES,
    params: csvParamsSchema,
    body: csvBodySchema,
    isMultipart: true,
    response: z.array(z.object({rowNumber: z.number(), status: z.enum(IMPORT_ROW_STATUSES), title: z.string(), detail: z.string()}).meta({id: 'ImportRow'})),
    handle: ({context, viewer, params, body}) => previewImport(context, viewer, {teamId: params.id, kind: params.kind, file: body.file}),
  }),
  defineRoute({
    operationId: 'importTeamFile',
    method: 'POST',
    url: '/teams/:id/imports/:kind',
    audience: SELECTABLE_ROLES,
    params: csvParamsSchema,
    body: csvBodySchema,
    isMultipart: true,
    response: z.object({addedCount: z.number(), invitedCount: z.number()}),
    handle: ({context, viewer, params, body}) => importFile(context, viewer, {teamId: params.id, kind: params.kind, file: body.file}),
  }),
  defineRoute({
    operationId: 'exportTeamFile',
    method: 'GET',
    url: '/teams/:id/exports/:kind',
    audience: SELECTABLE_ROLES,
    params: csvParamsSchema,
    produces: 'text/csv',
    handle: ({context, viewer, params}) => exportFile(context, viewer, params.id, params.kind),
  }),
];
