import { useHuntStore } from '../../src/features/hunt/hunt-store'
import { ENDGAME_BUILD_CODE } from '../fixtures/endgame-build'

/**
 * One case for each tab and route. `text` appears once its content has loaded, `login` defaults to
 * Osprey, and `params` may be a function of that hunter's account.
 */
export const SCREEN_CASES = {
  Builds: { text: 'Comfy hammer' },
  Compendium: { text: 'Weapon types' },
  Hunt: { text: /Crown hunting all evening/, login: 'kestrel' },
  Chat: { text: 'Dune Runners' },
  Card: { text: 'Comfy hammer' },

  SignIn: { text: 'Email me a code', params: { mode: 'signUp' } },
  SignInCode: { text: 'Check your email', params: { mode: 'signUp' } },
  NewAccount: { text: 'Start hunting' },

  ArtianRolls: { text: 'Reinforcements' },
  BuildDamage: { text: 'Critical Boost 5' },
  BuildEditor: { text: 'Arkvulcan Mail β' },
  BuildMaterials: { text: 'Wyvern Gem' },
  CompareBuilds: { text: 'Comfy hammer' },
  DecorationPicker: { text: 'Critical Jewel III [3]', params: { pieceIndex: 0, slot: 0 } },
  EquipmentPicker: { text: 'Arkvulcan Mail α', params: { pieceKind: 'chest' } },
  Optimizer: { text: 'Best 20 sets', params: { skillId: 'skill-11' } },
  ImportBuild: { text: 'Agitator great sword', params: { code: ENDGAME_BUILD_CODE } },

  TalismanBox: { text: 'No appraised talismans yet' },
  TalismanEditor: { text: 'Save talisman' },
  TalismanImport: { text: 'Talisman list' },
  DecorationCounts: { text: 'Adaptability 1' },
  ExcludedArmor: { text: 'Arkveld α' },

  CompendiumEntry: { text: 'Hitzones', params: { id: 'rathalos' } },
  CompendiumList: { text: 'Ajarakan', params: { category: 'monsters', filters: {} } },

  Matchmaker: { text: 'Start search', login: 'kestrel' },
  PartyRoom: {
    text: 'Heron joined the party',
    params: () => ({ partyId: useHuntStore.getState().party.id }),
  },
  CreatePost: { text: 'Choose quest', login: 'kestrel' },
  SoloRoll: { text: 'Your next hunt' },

  ChatRoom: { text: 'It carts me every time', params: { roomId: 'world' } },
  ModerationQueue: { text: '2 reports', login: 'warden' },

  Friends: { text: 'Wren', login: 'kestrel' },
  Guild: { text: 'Warden' },
  CreateGuild: { text: 'Create guild', login: 'wren' },
  BlockedHunters: { text: 'You haven’t blocked anyone' },

  HunterCard: { text: 'Comfy hammer', params: ({ hunterId }) => ({ hunterId }) },
  EditProfile: { text: 'Display name' },
  Shop: { text: 'Sunken Reef' },
  CosmeticPreview: { text: 'Snowfall', params: { itemId: 'snowfall' } },
  Cosmetics: { text: 'Blossom Festival' },
  Rewards: { text: 'Guild Laurel' },
  Settings: { text: 'osprey@example.test' },
  Appearance: { text: 'Blossom Festival' },
  CommunityRules: { text: 'Everyone faints sometimes' },
  Privacy: { text: 'As a guest' },
  Credits: { text: 'Game data' },
  DeleteAccount: { text: 'Delete my account' },
}

/** Sheets and dialogs: the screen, the button that opens one, and a text inside it. */
export const MODAL_CASES = [
  ['Builds', 'Options for Comfy hammer', 'Duplicate'],
  ['Builds', /Today’s hunt/, 'Find a party'],
  ['BuildEditor', /^Rename/, 'Name this build'],
  ['BuildEditor', /^Legs options/, /Jewel/],
  ['BuildEditor', 'Share', 'Save image'],
  ['Optimizer', 'Search options', 'Transcended armor'],
  ['Optimizer', /^Details of set 1:/, /Jewel/],
  ['TalismanEditor', 'Add skill', 'Agitator'],
  ['Matchmaker', /Any quest/, /★/],
  ['PartyRoom', 'Members', 'Heron'],
  ['PartyRoom', 'Invite a friend', 'Kestrel'],
  ['PartyRoom', 'Edit the pinned ID', /Passcode/],
  ['PartyRoom', 'Vote', 'Cancel'],
  ['ModerationQueue', 'Mute', /hour/],
  ['Card', 'Share card', 'Save image'],
]
