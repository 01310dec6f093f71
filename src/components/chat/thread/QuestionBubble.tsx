import { type AttachmentSummary } from '@rigwright/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../../theme';
import { AppText, SelectableText } from '../../common';
import { AttachmentPreview } from '../../media/AttachmentPreview';

interface QuestionBubbleProps {
  text: string;
  attachments?: AttachmentSummary[];
  /** A line below the bubble, such as the author's name. */
  caption?: string;
}

export const QuestionBubble = memo(function QuestionBubble({
  text,
  attachments = [],
  caption,
}: QuestionBubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {(text !== '' || attachments.length > 0) && (
        <View
          style={[
            styles.bubble,
            text !== '' && styles.bubbleWithText,
            attachments.length > 0 && styles.bubbleWithAttachments,
          ]}
        >
          {attachments.map((attachment) => (
            <AttachmentPreview key={attachment.id} attachment={attachment} />
          ))}
          {text !== '' && (
            <SelectableText color="onPrimary" style={styles.text}>
              {text}
            </SelectableText>
          )}
        </View>
      )}
      {caption ? (
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      ) : null}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignItems: 'flex-end', gap: spacing.xs },
  bubble: {
    gap: spacing.xs,
    maxWidth: '85%',
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  bubbleWithText: { borderBottomRightRadius: radii.small },
  bubbleWithAttachments: { width: 300 },
  text: { marginHorizontal: spacing.md, marginVertical: spacing.sm },
}));
