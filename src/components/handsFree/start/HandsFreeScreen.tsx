import VrGlassesIcon from '@hugeicons/core-free-icons/VrGlassesIcon'
import { router, useFocusEffect } from 'expo-router'
import { type ComponentType, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { setHandsFree } from '@/lib/handsFree/handsFreeMode'
import type { CommandTable } from '@/lib/voice/voiceScope'
import { hasAnyRole, STEP_HOLDER_ROLES } from '@domain/team/roles'
import type { Role } from '@domain/team/types'
import type { CommandName } from '@domain/voice/types'

import { JobBoardSection } from './JobBoardSection'
import { MyJobsSection } from './MyJobsSection'
import { MyProceduresSection } from './MyProceduresSection'
import { NewProcedureSection } from './NewProcedureSection'
import { type SectionProps, SectionScreen } from './SectionScreen'

/** Leaves space for "Next page" and "Help" on the smallest display. */
const MAX_BAR_BUTTON_COUNT = 3

interface Section {
  commandName: CommandName
  roles: readonly Role[]
  Component: ComponentType<SectionProps>
}

const SECTIONS: Section[] = [
  { commandName: 'newProcedure', roles: ['expert'], Component: NewProcedureSection },
  { commandName: 'showMyProcedures', roles: ['expert'], Component: MyProceduresSection },
  { commandName: 'showMyJobs', roles: STEP_HOLDER_ROLES, Component: MyJobsSection },
  { commandName: 'showJobBoard', roles: ['operator'], Component: JobBoardSection }
]

function enterHandsFree(): void {
  setHandsFree(true)
}

function exitToHome(): void {
  setHandsFree(false)
  router.dismissTo('/')
}

function NoRoleSection(props: SectionProps): ReactNode {
  const { t } = useTranslation('handsFree')
  return (
    <SectionScreen
      {...props}
      heading={t('title')}
      list={{ status: 'ready', data: { items: [] } }}
      emptyMessage={{
        icon: VrGlassesIcon,
        title: t('start.noRole'),
        advice: t('start.noRoleAdvice')
      }}
    />
  )
}

/** The head-mounted start: the user's jobs, the job board, their drafts and new procedures. */
export function HandsFreeScreen(): ReactNode {
  const user = useCurrentUser()
  const [sectionName, setSectionName] = useState<CommandName>(
    hasAnyRole(user, ['operator']) ? 'showMyJobs' : 'showMyProcedures'
  )
  useFocusEffect(enterHandsFree)

  const sections = SECTIONS.filter(({ roles }) => hasAnyRole(user, roles))
  const section = sections.find(({ commandName }) => commandName === sectionName) ?? sections[0]
  const commands: CommandTable = { goBack: undefined, exit: { runCommand: exitToHome } }
  for (const { commandName } of sections) {
    commands[commandName] = { runCommand: () => setSectionName(commandName) }
  }
  const barNames = sections
    .filter((otherSection) => otherSection !== section)
    .map(({ commandName }) => commandName)
    .concat('exit')
    .slice(0, MAX_BAR_BUTTON_COUNT)

  const Component = section?.Component ?? NoRoleSection
  return <Component commands={commands} barNames={barNames} />
}
