import { Component, createElement, type PropsWithChildren } from 'react'

export const nativeCalls = {
  performARHitTestWithPoint: jest.fn(),
  takeScreenshot: jest.fn(),
  unproject: jest.fn()
}

export const isARSupportedOnDevice = jest.fn()
export const ViroARTrackingTargets = { createTargets: jest.fn(), deleteTarget: jest.fn() }
export const ViroMaterials = { createMaterials: jest.fn() }

export const ViroARImageMarker = 'ViroARImageMarker'
export const ViroNode = 'ViroNode'
export const ViroPolygon = 'ViroPolygon'
export const ViroText = 'ViroText'

export class ViroARScene extends Component<PropsWithChildren> {
  performARHitTestWithPoint = nativeCalls.performARHitTestWithPoint

  render() {
    return this.props.children
  }
}

/** Like the real navigator, it reads `initialScene` only once. */
export class ViroARSceneNavigator extends Component<{ initialScene: { scene: () => null } }> {
  arSceneNavigator = nativeCalls
  scene = this.props.initialScene.scene

  render() {
    return createElement(this.scene)
  }
}
