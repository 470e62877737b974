import Folder from 'lucide-react-native/icons/folder';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Project } from '@core/shop/records';
import { Card, Chip, Inline, PagedList, Row, Rows } from '@/components/common';
import { usePaged } from '@/hooks';
import { projectsQuery } from '@/services/flowSources';
import { PartList } from './PartList';

export function ByProject({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const projects = usePaged(projectsQuery);
  const [chosen, setChosen] = useState<Project | null>(null);

  if (chosen) {
    return (
      <PartList
        projectId={chosen.id}
        header={
          <>
            {header}
            <Inline>
              <Chip
                kind="checkbox"
                selected
                icon={X}
                label={chosen.shortName}
                onPress={() => setChosen(null)}
              />
            </Inline>
          </>
        }
      />
    );
  }
  return (
    <PagedList
      from={projects}
      header={header}
      renderItem={project => (
        <Card>
          <Rows>
            <Row
              title={project.shortName}
              detail={project.name}
              onPress={() => setChosen(project)}
            />
          </Rows>
        </Card>
      )}
      empty={{ icon: Folder, title: t('flow.query.noProjects') }}
    />
  );
}
