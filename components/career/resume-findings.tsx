import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FindingRow } from "@/components/career/finding-row";
import { Quote } from "@/components/career/quote";
import { ScoreCard } from "@/components/career/score-card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { RowGroup } from "@/components/ui/row-group";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { getScoreLevel } from "@/lib/career/score-level";
import type { ResumeComment, ResumeFindings } from "@/lib/career/types";

const SECTIONS = ["top", "summary", "skills", "projects", "experience", "education"] as const;

function getCommentTone({ kind }: ResumeComment): "success" | "info" | "warning" {
  if (kind === "evidence" || kind === "target_role") return "success";
  const isIdea = ["former_career", "finished_course", "untaught_ad_skill"].includes(kind);
  return isIdea ? "info" : "warning";
}

function CommentRow({ comment }: { comment: ResumeComment }) {
  const { t } = useTranslation("career");
  const tone = getCommentTone(comment);
  return (
    <FindingRow
      tone={tone}
      title={t(`resume.kinds.${comment.kind}`, { subject: comment.subject })}
      statusLabel={t(`resume.tones.${tone}`)}
      lessonId={comment.lessonId}
    >
      {comment.quote ? <Quote text={comment.quote} /> : null}
      <Text variant="detail">{comment.advice}</Text>
    </FindingRow>
  );
}

interface ResumeFindingsViewProps {
  findings: ResumeFindings;
  /** Shown between the score and the sections. */
  children?: ReactNode;
}

export function ResumeFindingsView({ findings, children }: ResumeFindingsViewProps) {
  const { t } = useTranslation("career");
  const { scorePct, adMatch, comments } = findings;
  return (
    <>
      <ScoreCard
        scorePct={scorePct}
        title={t(`resume.level.${getScoreLevel(scorePct)}`)}
        detail={t("resume.score", { scorePct })}
      >
        {adMatch && (
          <View className="gap-2 border-t border-border pt-3">
            <Text variant="label">{t("resume.adMatch", adMatch)}</Text>
            <ProgressBar
              fraction={adMatch.matchedCount / adMatch.requiredCount}
              label={t("resume.adMatch", adMatch)}
            />
          </View>
        )}
      </ScoreCard>
      {children}
      {SECTIONS.map((section) => {
        const sectionComments = comments.filter((comment) => comment.section === section);
        if (sectionComments.length === 0) return null;
        return (
          <Fragment key={section}>
            <SectionHeader title={t(`resume.sections.${section}`)} />
            <RowGroup>
              {sectionComments.map((comment, index) => (
                <CommentRow key={index} comment={comment} />
              ))}
            </RowGroup>
          </Fragment>
        );
      })}
    </>
  );
}
