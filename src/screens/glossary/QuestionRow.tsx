import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { getQuestionText, type QuestionId } from '../../content/questions';
import { CardText } from '../../ui/CardText';
import { Icon } from '../../ui/Icon';
import { Pressable } from '../../ui/Pressable';
import { useLanguage } from '../../ui/useLanguage';

interface QuestionRowProps {
  questionId: QuestionId;
  isExpanded: boolean;
  onToggle: () => void;
}

/** Includes the gap to the text. */
const CHEVRON_WIDTH = 37;

export function QuestionRow({ questionId, isExpanded, onToggle }: QuestionRowProps): ReactNode {
  const { question, answerParagraphs } = getQuestionText(questionId, useLanguage());
  return (
    <>
      <Pressable
        label={question}
        aria-expanded={isExpanded}
        style={styles.question}
        onPress={() => {
          Keyboard.dismiss();
          onToggle();
        }}
      >
        <CardText
          text={question}
          indent={CHEVRON_WIDTH}
          isBold
          color={isExpanded ? 'accent' : 'text'}
        />
        <Icon source={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" size={20} />
      </Pressable>
      {isExpanded && (
        <View style={styles.answer}>
          {answerParagraphs.map((paragraph) => (
            <CardText key={paragraph} text={paragraph} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    paddingVertical: 16,
  },
  answer: { gap: 12, marginTop: -4, paddingBottom: 16 },
});
