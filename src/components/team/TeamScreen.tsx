import UserAdd01Icon from '@hugeicons/core-free-icons/UserAdd01Icon'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { DiscardGuard } from '@/components/core/DiscardGuard'
import { DiscardSheet } from '@/components/core/DiscardSheet'
import { EmptyState } from '@/components/core/EmptyState'
import { OnlineButton } from '@/components/core/OnlineButton'
import { Screen } from '@/components/core/Screen'
import { SegmentedControl } from '@/components/core/SegmentedControl'
import { SplitView } from '@/components/core/SplitView'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { useLayout } from '@/lib/layout/useLayout'
import type { Invite, User } from '@domain/team/types'

import { CreateInviteSheet } from './CreateInviteSheet'
import { InviteList } from './InviteList'
import { MemberDetail } from './MemberDetail'
import { MemberList } from './MemberList'
import { OrganisationCodeCard } from './OrganisationCodeCard'
import { SendInviteSheet } from './SendInviteSheet'

const TABS = ['members', 'invites'] as const
type TeamTab = (typeof TABS)[number]

export function TeamScreen(): ReactNode {
  const { t } = useTranslation(['team', 'common'])
  const { isTablet } = useLayout()
  const currentUser = useCurrentUser()
  const [tab, setTab] = useState<TeamTab>('members')
  const [selectedMember, setSelectedMember] = useState<User | null>(null)
  const [isInviting, setIsInviting] = useState(false)
  const [inviteToSend, setInviteToSend] = useState<Invite | null>(null)
  const [hasUnsavedRoles, setHasUnsavedRoles] = useState(false)
  const [blockedChange, setBlockedChange] = useState<{ applyChange(): void } | null>(null)
  const paneMember = selectedMember ?? currentUser

  /** Asks first if `applyChange` would remove a detail pane with unsaved roles. */
  function replacePane(applyChange: () => void): void {
    if (hasUnsavedRoles) setBlockedChange({ applyChange })
    else applyChange()
  }

  function selectTab(nextTab: TeamTab): void {
    if (nextTab !== tab) replacePane(() => setTab(nextTab))
  }

  function selectMember(member: User): void {
    if (!isTablet || member.id !== paneMember.id) replacePane(() => setSelectedMember(member))
  }

  function discardRoles(): void {
    blockedChange?.applyChange()
    setBlockedChange(null)
  }

  function showCreatedInvite(invite: Invite): void {
    if (!hasUnsavedRoles) setTab('invites')
    setInviteToSend(invite)
  }

  const list = (
    <Screen
      isDestination
      isScrollable={false}
      title={t('common:destinations.team')}
      subtitle={currentUser.orgName}
      offlineMessage={t('offline')}
      toolbar={
        <SegmentedControl<TeamTab>
          label={t('tabs.label')}
          value={tab}
          options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          onChange={selectTab}
        />
      }
      footer={
        <OnlineButton
          variant={isTablet && tab === 'members' ? 'secondary' : 'primary'}
          icon={UserAdd01Icon}
          label={t('invite.action')}
          onPress={() => setIsInviting(true)}
        />
      }
    >
      {tab === 'members' ? (
        <MemberList selectedId={isTablet ? paneMember.id : undefined} onSelect={selectMember} />
      ) : (
        <InviteList onSend={setInviteToSend} />
      )}
    </Screen>
  )
  const detail =
    tab === 'members' ? (
      <MemberDetail
        key={paneMember.id}
        initialMember={paneMember}
        onDirtyChange={setHasUnsavedRoles}
      />
    ) : (
      <Screen title={t('organisationCode.title')}>
        <OrganisationCodeCard />
        <EmptyState
          icon={UserAdd01Icon}
          title={t('organisationCode.usageTitle')}
          message={t('organisationCode.usageMessage')}
        />
      </Screen>
    )

  return (
    <>
      <SplitView list={list} detail={detail} />
      {!isTablet && selectedMember && (
        <MemberDetail initialMember={selectedMember} onClose={() => setSelectedMember(null)} />
      )}
      <DiscardGuard hasUnsavedChanges={hasUnsavedRoles} />
      {blockedChange && (
        <DiscardSheet onDiscard={discardRoles} onClose={() => setBlockedChange(null)} />
      )}
      {isInviting && (
        <CreateInviteSheet onCreated={showCreatedInvite} onClose={() => setIsInviting(false)} />
      )}
      {inviteToSend && (
        <SendInviteSheet invite={inviteToSend} onClose={() => setInviteToSend(null)} />
      )}
    </>
  )
}
