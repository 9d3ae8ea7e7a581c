import type { ExpoWebGLRenderingContext } from 'expo-gl'
import { Color } from 'three/src/math/Color.js'
import { degToRad } from 'three/src/math/MathUtils.js'
import { Matrix4 } from 'three/src/math/Matrix4.js'

import { COLORS } from '@/lib/theme/tokens'
import { toQuaternion, toVector3 } from '@domain/spatial/pose'
import type { CameraView } from '@domain/spatial/types'

import type { SceneGeometry } from './sceneGeometry'

const POINT_SIZE_M = 0.021
const PLANE_OPACITY = 0.03
const NEAR_PLANE_M = 0.1
const FAR_PLANE_M = 1000
const POSITION_ATTRIBUTE = 0
const COLOR_ATTRIBUTE = 1

const BACKGROUND_COLOR = new Color(COLORS.dark.background).convertLinearToSRGB()
const GRID_COLOR = new Color(COLORS.dark['surface-muted']).convertLinearToSRGB()
const PLANE_COLOR = new Color(COLORS.dark.primary).convertLinearToSRGB()

const VERTEX_SHADER = `
  attribute vec3 position;
  attribute vec4 color;
  uniform mat4 viewProjection;
  uniform float pointSize;
  varying vec4 vertexColor;
  void main() {
    gl_Position = viewProjection * vec4(position, 1.0);
    gl_PointSize = pointSize / gl_Position.w;
    vertexColor = color;
  }`

const FRAGMENT_SHADER = `
  precision mediump float;
  varying vec4 vertexColor;
  void main() {
    gl_FragColor = vec4(vertexColor.rgb * vertexColor.a, vertexColor.a);
  }`

function compileShader(gl: WebGLRenderingContext, type: number, source: string): WebGLShader {
  const shader = gl.createShader(type)
  if (!shader) throw new Error(`createShader failed for type (${type})`)
  gl.shaderSource(shader, source)
  gl.compileShader(shader)
  return shader
}

function createProgram(gl: WebGLRenderingContext): WebGLProgram {
  const program = gl.createProgram()
  gl.attachShader(program, compileShader(gl, gl.VERTEX_SHADER, VERTEX_SHADER))
  gl.attachShader(program, compileShader(gl, gl.FRAGMENT_SHADER, FRAGMENT_SHADER))
  gl.bindAttribLocation(program, POSITION_ATTRIBUTE, 'position')
  gl.bindAttribLocation(program, COLOR_ATTRIBUTE, 'color')
  gl.linkProgram(program)
  if (!gl.getProgramParameter(program, gl.LINK_STATUS)) {
    throw new Error(`linkProgram failed: ${gl.getProgramInfoLog(program)}`)
  }
  return program
}

function createVertexBuffer(gl: WebGLRenderingContext, triples: Float32Array): WebGLBuffer {
  const buffer = gl.createBuffer()
  gl.bindBuffer(gl.ARRAY_BUFFER, buffer)
  gl.bufferData(gl.ARRAY_BUFFER, triples, gl.STATIC_DRAW)
  return buffer
}

function bindAttribute(gl: WebGLRenderingContext, attribute: number, buffer: WebGLBuffer): void {
  gl.bindBuffer(gl.ARRAY_BUFFER, buffer)
  gl.vertexAttribPointer(attribute, 3, gl.FLOAT, false, 0, 0)
  gl.enableVertexAttribArray(attribute)
}

function setConstantColor(gl: WebGLRenderingContext, { r, g, b }: Color, opacity: number): void {
  gl.disableVertexAttribArray(COLOR_ATTRIBUTE)
  gl.vertexAttrib4f(COLOR_ATTRIBUTE, r, g, b, opacity)
}

export function createViewProjection({ pose, verticalFovDeg, width, height }: CameraView): Matrix4 {
  const top = NEAR_PLANE_M * Math.tan(degToRad(verticalFovDeg) / 2)
  const right = (top * width) / height
  const cameraMatrix = new Matrix4()
    .makeRotationFromQuaternion(toQuaternion(pose.rotation))
    .setPosition(toVector3(pose.position))
  return new Matrix4()
    .makePerspective(-right, right, top, -top, NEAR_PLANE_M, FAR_PLANE_M)
    .multiply(cameraMatrix.invert())
}

/**
 * Uploads `geometry` and returns a function that draws it. The renderer of three.js is not used: it
 * adds over 1 MB to the bundle and requires `FinalizationRegistry`.
 */
export function createSceneRenderer(
  gl: ExpoWebGLRenderingContext,
  { gridLines, planeTriangles, pointPositions, pointColors }: SceneGeometry
): (view: CameraView) => void {
  const program = createProgram(gl)
  const viewProjection = gl.getUniformLocation(program, 'viewProjection')
  const pointSize = gl.getUniformLocation(program, 'pointSize')
  const gridBuffer = createVertexBuffer(gl, gridLines)
  const planeBuffer = createVertexBuffer(gl, planeTriangles)
  const pointBuffer = createVertexBuffer(gl, pointPositions)
  const pointColorBuffer = createVertexBuffer(gl, pointColors)

  gl.useProgram(program)
  gl.enable(gl.DEPTH_TEST)
  gl.enable(gl.BLEND)
  gl.blendFunc(gl.ONE, gl.ONE_MINUS_SRC_ALPHA)
  gl.clearColor(BACKGROUND_COLOR.r, BACKGROUND_COLOR.g, BACKGROUND_COLOR.b, 1)

  return function drawScene(view) {
    gl.viewport(0, 0, gl.drawingBufferWidth, gl.drawingBufferHeight)
    gl.uniformMatrix4fv(viewProjection, false, createViewProjection(view).elements)
    gl.uniform1f(pointSize, (POINT_SIZE_M * gl.drawingBufferHeight) / 2)
    gl.depthMask(true)
    gl.clear(gl.COLOR_BUFFER_BIT | gl.DEPTH_BUFFER_BIT)

    bindAttribute(gl, POSITION_ATTRIBUTE, gridBuffer)
    setConstantColor(gl, GRID_COLOR, 1)
    gl.drawArrays(gl.LINES, 0, gridLines.length / 3)

    bindAttribute(gl, POSITION_ATTRIBUTE, pointBuffer)
    bindAttribute(gl, COLOR_ATTRIBUTE, pointColorBuffer)
    gl.drawArrays(gl.POINTS, 0, pointPositions.length / 3)

    // Transparent planes must not hide one another.
    gl.depthMask(false)
    bindAttribute(gl, POSITION_ATTRIBUTE, planeBuffer)
    setConstantColor(gl, PLANE_COLOR, PLANE_OPACITY)
    gl.drawArrays(gl.TRIANGLES, 0, planeTriangles.length / 3)

    gl.endFrameEXP()
  }
}
