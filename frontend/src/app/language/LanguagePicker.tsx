import { useLocales } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Cow from '../../components/Cow';
import Notice from '../../components/Notice';
import Panel from '../../components/Panel';
import RadioGroup from '../../components/RadioGroup';
import Screen from '../../components/Screen';
import { gap } from '../../components/theme';
import { useJob } from '../../components/useJob';
import { useObservable } from '../../components/useObservable';
import { useServices } from '../../components/useServices';
import Words from '../../components/Words';
import type { DeckChoice } from '../../logic/language/buildDeck';
import { findInstalled, installDeck } from '../../logic/language/install';
import {
  firstNativeLanguage,
  LANGUAGE_NAMES,
  LEVELS,
  NATIVE_LANGUAGES,
  targetsFor,
  type Language,
} from '../../logic/language/languages';
import type { Level } from '../../logic/library/model';
import { useRoutes } from '../routes';
import DeckUpdates from './DeckUpdates';
import LanguageChoice from './LanguageChoice';

const LEVEL_NAMES: Record<Level, string> = {
  A1: 'Beginner',
  A2: 'Elementary',
  B1: 'Intermediate',
  B2: 'Upper level',
};
const LEVEL_OPTIONS = LEVELS.map((level) => ({ value: level, label: level, detail: LEVEL_NAMES[level] }));

export default function LanguagePicker(): ReactElement {
  const { library, settings, readBundledDeckFile } = useServices();
  const navigation = useRoutes();
  const decks = useObservable(library.decks);
  const { nativeLang } = useObservable(settings);
  const native = firstNativeLanguage([nativeLang, ...useLocales().map((locale) => locale.languageCode)]);
  const [wanted, setWanted] = useState<Language | null>(null);
  const [level, setLevel] = useState<Level>('A1');
  const [unfolded, setUnfolded] = useState<'native' | 'target' | null>(null);
  const remembering = useJob();
  const adding = useJob();

  const targets = targetsFor(native);
  const target = wanted && targets.includes(wanted) ? wanted : null;
  const choice = target && { native, target, level };
  const installed = choice && !adding.busy ? findInstalled(decks, choice) : undefined;
  const open = unfolded ?? (target ? null : 'target');

  async function chooseNative(language: Language): Promise<void> {
    await remembering.run(() => settings.update({ nativeLang: language }));
    setUnfolded(null);
  }
  function chooseTarget(language: Language): void {
    setWanted(language);
    setUnfolded(null);
  }
  async function add(chosen: DeckChoice): Promise<void> {
    await adding.run(async () => {
      await installDeck(chosen, library, readBundledDeckFile);
      if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Decks' });
    });
  }

  const footer = choice && (
    <>
      <Notice text={adding.error} />
      {installed ? (
        <Button
          title="Open the deck"
          onPress={() => navigation.navigate('DeckDetail', { deckId: installed.id })}
        />
      ) : (
        <Button
          kind="primary"
          title={`Add ${LANGUAGE_NAMES[choice.target]} ${level}`}
          disabled={adding.busy || remembering.busy}
          onPress={() => add(choice)}
        />
      )}
    </>
  );

  return (
    <Screen title="Language deck" onBack={navigation.goBack} footer={footer}>
      <View style={styles.host}>
        <Cow size={56} face={choice ? 'happy' : 'waiting'} />
        <Panel role="status" style={styles.speech}>
          <Words>
            {installed
              ? 'You already have this deck.'
              : choice
                ? 'I’ll bring you 100 useful words.'
                : 'Moo! What shall we learn?'}
          </Words>
        </Panel>
      </View>
      <Notice text={remembering.error} />
      <LanguageChoice
        label="I speak"
        languages={NATIVE_LANGUAGES}
        value={native}
        isOpen={open === 'native'}
        onOpen={() => setUnfolded('native')}
        onChange={chooseNative}
      />
      <LanguageChoice
        label="I want to learn"
        languages={targets}
        value={target}
        isOpen={open === 'target'}
        onOpen={() => setUnfolded('target')}
        onChange={chooseTarget}
      />
      <RadioGroup inline label="Level" options={LEVEL_OPTIONS} value={level} onChange={setLevel} />
      <Words kind="note">These decks are model-written and have not been reviewed by native speakers.</Words>
      <DeckUpdates />
    </Screen>
  );
}

const styles = StyleSheet.create({
  host: { flexDirection: 'row', alignItems: 'center', gap },
  speech: { flex: 1, padding: gap },
});
