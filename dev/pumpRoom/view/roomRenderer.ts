import {
  DirectionalLight,
  HemisphereLight,
  Mesh,
  MeshBasicMaterial,
  MeshPhongMaterial,
  type Object3D,
  PlaneGeometry,
  Scene,
  type Texture,
  WebGLRenderer
} from 'three'

import {
  PART_POSITIONS,
  ROOM_HALF_SIZE_M,
  ROOM_HEIGHT_M,
  SKID_CENTER,
  TAG_POSITION
} from '@dev/pumpRoom/model/layout'
import type { RoomModel } from '@dev/pumpRoom/model/roomModel'
import { TAG_SIZE_MM } from '@domain/equipment/tag/tagImage'
import type { Point3 } from '@domain/spatial/types'

import type { RoomCamera } from './RoomCamera'
import {
  createDialTexture,
  createFloorTexture,
  createTagTexture,
  createWallTexture,
  createWarningSignTexture
} from './textures'

export interface RoomRenderer {
  canvas: HTMLCanvasElement
  renderFrame(camera: RoomCamera, pixelRatio: number): void
  setTagVisible(isVisible: boolean): void
  dispose(): void
}

export function createRoomRenderer(model: RoomModel, equipmentId: string): RoomRenderer {
  // The simulated screen capture reads the canvas between frames.
  const renderer = new WebGLRenderer({ antialias: true, preserveDrawingBuffer: true })
  // Nothing in the room moves, so the shadow map is rendered once.
  Object.assign(renderer.shadowMap, { enabled: true, autoUpdate: false, needsUpdate: true })
  const canvas = renderer.domElement

  const tag = createDecal(createTagTexture(equipmentId), TAG_POSITION, TAG_SIZE_MM / 1000)
  const warningSign = createWarningSignTexture()
  const scene = new Scene().add(
    ...createLights(),
    ...createPaintedMeshes(model),
    ...createFloorAndWalls(),
    createDecal(createDialTexture(), PART_POSITIONS.gauge, 0.11),
    createDecal(warningSign, { x: -0.02, y: 0.49, z: 0.126 }, 0.08),
    createDecal(warningSign, { x: -0.42, y: 1.345, z: TAG_POSITION.z }, 0.055),
    tag
  )
  renderer.setClearColor('#7d8486')

  return {
    canvas,
    renderFrame(camera, pixelRatio) {
      const width = Math.round(camera.size.width * pixelRatio)
      const height = Math.round(camera.size.height * pixelRatio)
      if (canvas.width !== width || canvas.height !== height) renderer.setSize(width, height, false)
      renderer.render(scene, camera)
    },
    setTagVisible(isVisible) {
      tag.visible = isVisible
    },
    dispose() {
      renderer.dispose()
      renderer.forceContextLoss()
    }
  }
}

function createLights(): Object3D[] {
  const keyLight = new DirectionalLight('#fff6e8', 2.3)
  keyLight.position.set(-1.6, 3.5, 2.7)
  keyLight.target.position.copy(SKID_CENTER)
  keyLight.castShadow = true
  keyLight.shadow.mapSize.set(1024, 1024)
  Object.assign(keyLight.shadow, { radius: 3, bias: -0.001, normalBias: 0.008, intensity: 0.85 })
  Object.assign(keyLight.shadow.camera, { left: -1.2, right: 1.2, top: 1.2, bottom: -1.2, far: 7 })

  const fillLight = new DirectionalLight('#dce9ff', 1.4)
  fillLight.position.set(2.5, 1.6, -2)
  return [keyLight, keyLight.target, fillLight, new HemisphereLight('#f1f6ff', '#55544f', 1.6)]
}

function createPaintedMeshes(model: RoomModel): Mesh[] {
  const material = new MeshPhongMaterial({ vertexColors: true, shininess: 55, specular: '#484848' })
  const skid = new Mesh(model.skid, material)
  skid.castShadow = true
  skid.receiveShadow = true
  return [skid, new Mesh(model.surroundings, material)]
}

function createFloorAndWalls(): Mesh[] {
  const sizeM = 2 * ROOM_HALF_SIZE_M
  const floor = new Mesh(
    new PlaneGeometry(sizeM, sizeM).rotateX(-Math.PI / 2),
    new MeshBasicMaterial({ map: createFloorTexture() })
  )
  const wallMaterial = new MeshBasicMaterial({ map: createWallTexture() })
  const walls = [0, 1, 2, 3].map((quarterTurns) => {
    const geometry = new PlaneGeometry(sizeM, ROOM_HEIGHT_M)
      .translate(0, ROOM_HEIGHT_M / 2, -ROOM_HALF_SIZE_M)
      .rotateY((quarterTurns * Math.PI) / 2)
    return new Mesh(geometry, wallMaterial)
  })
  return [floor, ...walls]
}

/** A square print that faces +z. */
function createDecal(map: Texture, { x, y, z }: Point3, sizeM: number): Mesh {
  return new Mesh(
    new PlaneGeometry(sizeM, sizeM).translate(x, y, z),
    new MeshBasicMaterial({ map, color: '#ececec', transparent: true })
  )
}
