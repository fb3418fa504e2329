import ScrollArea from '../../components/controls/ScrollArea';
import Section from '../../components/layout/Section';
import AudioSetting from './audio/AudioSetting';
import EngineLoad from './audio/EngineLoad';
import OutputInfo from './audio/OutputInfo';
import Routing from './audio/Routing';

export default function AudioTab() {
  return (
    <ScrollArea testID="audio-page">
      <AudioSetting name="monoOut" />
      <OutputInfo />
      <Section title="Routing">
        <Routing />
      </Section>
      <Section title="Engine">
        <EngineLoad />
      </Section>
    </ScrollArea>
  );
}
