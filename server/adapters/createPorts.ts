import {type Ports} from '#server/ServerContext';
import {type Settings} from '#server/settings';
import {createDiskMediaStore} from './diskMediaStore';
import {createFileReader} from './fileReader/createFileReader';
import {createSmtpMailer} from './smtpMailer';
import {createCardProcessor} from './cardProcessor/createCardProcessor';

export function createPorts(settings: Settings): Ports {
  return {
    clock: {now: () => new Date()},
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    cards: createCardProcessor(settings),
    media: createDiskMediaStore(settings.MEDIA_DIRECTORY),
    files: createFileReader(),
  };
}
