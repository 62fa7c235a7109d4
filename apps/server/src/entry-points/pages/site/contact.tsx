import type { VNode } from 'preact';
import { useVisit } from '../shared/visit';
import type { SiteProps } from './get-app';

export function Contact({ site }: SiteProps): VNode {
  const { t } = useVisit();
  const { CONTACT_NAME: name, CONTACT_EMAIL: email, CONTACT_PHONE: phone } = site;
  return (
    <section class="tight">
      <h2>{t('pages.home.host.title')}</h2>
      {name && (
        <p>
          <bdi>{name}</bdi>
        </p>
      )}
      {phone && (
        <a class="button" dir="ltr" href={`tel:${phone.replaceAll(' ', '')}`}>
          {phone}
        </a>
      )}
      {email && (
        <a class="button" dir="ltr" href={`mailto:${email}`}>
          {email}
        </a>
      )}
      {!phone && !email && <p>{t('pages.home.host.noContact')}</p>}
    </section>
  );
}
