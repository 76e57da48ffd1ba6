import {cancelUnverifiedSessions, lapseDocuments, purgeReplacedDocuments, sendRenewalReminders} from '#server/services/VerificationService/documentExpiry';
import {readDocument} from '#server/services/VerificationService/readDocument';
import {readDocumentJob} from '#server/services/VerificationService/trainerStatus';
import {handleJob, type JobHandler, scheduleJob} from './JobHandler';

export const verificationJobs: JobHandler[] = [
  {...handleJob(readDocumentJob, readDocument), isCpuBound: true},
  scheduleJob('lapse_documents', '*/10 * * * *', lapseDocuments),
  scheduleJob('cancel_unverified_sessions', '*/10 * * * *', cancelUnverifiedSessions),
  scheduleJob('send_renewal_reminders', '0 16 * * *', sendRenewalReminders),
  scheduleJob('purge_replaced_documents', '20 8 * * *', purgeReplacedDocuments),
];
