import { Fragment } from 'react';

import { expo } from '../../../app.json';
import licences from '../../../assets/licences.json';
import Label from '../../components/Label';
import Section from '../../components/layout/Section';

export default function About() {
  return (
    <>
      <Label kind="value">
        {expo.name} {expo.version}
      </Label>
      <Label>
        Quartal works offline, has no account and collects nothing. It is built with the fonts and
        libraries below, with thanks to their authors.
      </Label>
      {licences.map(({ licence, works, text }) => (
        <Fragment key={licence}>
          <Section title={licence}>
            {works.map(({ name, notice }) => (
              <Label key={name} kind="note">
                <Label kind="label">{name}</Label> {notice}
              </Label>
            ))}
          </Section>
          <Label kind="note">{text}</Label>
        </Fragment>
      ))}
    </>
  );
}
