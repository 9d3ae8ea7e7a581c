import { screen } from '@testing-library/react-native'

import { getMarkerShape } from '@/adapters/viro/markerShapes'
import { IDENTITY_POSE, type Marker, type MarkerVariant } from '@domain/spatial/types'

import { ViroMaterials, ViroNode, ViroPolygon, ViroText } from './support/fakeViro'
import { renderArCamera } from './support/renderArCamera'

jest.mock('@reactvision/react-viro', () => jest.requireActual('./support/fakeViro'))
jest.useFakeTimers()

function createMarker(label: string, variant: MarkerVariant = 'pending', distanceM = 1): Marker {
  return { id: label, label, variant, position: { x: 0, y: 0, z: -distanceM } }
}

function getNodes() {
  const [originNode, ...markerNodes] = screen.UNSAFE_getAllByType(ViroNode)
  return { originNode, markerNodes }
}

function listVisibleLabels() {
  const visibleNodes = getNodes().markerNodes.filter((node) => node.props.visible)
  return visibleNodes.map((node) => node.findByType(ViroText).props.text)
}

it('places markers under a node at originPose', async () => {
  const originPose = { ...IDENTITY_POSE, position: { x: 1, y: 2, z: 3 } }
  await renderArCamera({ originPose, markers: [createMarker('1')] })

  const { originNode, markerNodes } = getNodes()
  expect(originNode.props.position).toEqual([1, 2, 3])
  expect(markerNodes[0].props.position).toEqual([0, 0, -1])
})

it('hides markers while originPose is null', async () => {
  const markers = [createMarker('1')]
  const { setProps } = await renderArCamera({ markers })

  setProps({ markers, originPose: null })

  expect(listVisibleLabels()).toEqual([])
})

it.each([0.3, 1, 5])('draws one unit as one screen point at %d m', async (distanceM) => {
  await renderArCamera({ markers: [createMarker('1', 'pending', distanceM)] })

  const pointsPerMetre = 400 / distanceM
  expect(getNodes().markerNodes[0].props.scale[0] * pointsPerMetre).toBeCloseTo(1, 1)
})

it('multiplies the size on screen by markerScale', async () => {
  await renderArCamera({ markers: [createMarker('1')], markerScale: 2 })

  const pointsPerMetre = 400
  expect(getNodes().markerNodes[0].props.scale[0] * pointsPerMetre).toBeCloseTo(2, 1)
})

it("puts the label's baseline half a digit's height below the centre of its disc", async () => {
  await renderArCamera({ markers: [createMarker('1')] })

  const digitHeight = 12.8
  const [, baselineY] = screen.UNSAFE_getByType(ViroText).props.position
  expect(baselineY + digitHeight / 2).toBeCloseTo(getMarkerShape('pending').discCenterY, 1)
})

it('draws two digits with a status symbol at a font size of 18', async () => {
  await renderArCamera({ markers: [createMarker('12', 'done')] })

  const unitsPerFontPoint = 0.01
  const { scale, style } = screen.UNSAFE_getByType(ViroText).props
  expect(scale[1] * style.fontSize * unitsPerFontPoint).toBeCloseTo(18)
})

it('appends a node when a marker is inserted before another', async () => {
  const { setProps } = await renderArCamera({ markers: [createMarker('2')] })
  const [firstNode] = getNodes().markerNodes

  setProps({ markers: [createMarker('1'), createMarker('2')] })

  expect(getNodes().markerNodes.indexOf(firstNode)).toBe(0)
  expect(listVisibleLabels()).toEqual(['1', '2'])
})

it('hides the node of a removed marker instead of unmounting it', async () => {
  const { setProps } = await renderArCamera({ markers: [createMarker('1'), createMarker('2')] })

  setProps({ markers: [createMarker('2')] })

  expect(getNodes().markerNodes).toHaveLength(2)
  expect(listVisibleLabels()).toEqual(['2'])
})

it('draws the current marker above the others', async () => {
  await renderArCamera({ markers: [createMarker('1', 'current'), createMarker('2')] })

  const [currentNode, otherNode] = getNodes().markerNodes
  expect(currentNode.findAllByType(ViroPolygon)[0].props.renderingOrder).toBeGreaterThan(
    otherNode.findByType(ViroText).props.renderingOrder
  )
})

it('uses only registered materials', async () => {
  await renderArCamera({ markers: [createMarker('1', 'done'), createMarker('2', 'current')] })

  const usedNames = screen.UNSAFE_getAllByType(ViroPolygon).map(({ props }) => props.materials)
  const registeredNames = Object.keys(ViroMaterials.createMaterials.mock.lastCall[0])
  expect(registeredNames).toEqual(expect.arrayContaining(usedNames))
})
