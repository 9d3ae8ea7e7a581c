import { CatalogPage } from './EquipmentPage'

export class ProceduresPage extends CatalogPage {
  /** Omit `tagCode` where the equipment is preselected. Ends in the editor. */
  async createProcedure({ title, tagCode }: { title: string; tagCode?: string }): Promise<void> {
    await this.getButton('New procedure').click()
    await this.getField('Title').fill(title)
    if (tagCode) await this.chooseEquipment(tagCode)
    await this.submitSheet('Start writing')
  }

  async chooseEquipment(tagCode: string): Promise<void> {
    await this.getRow('Equipment:').click()
    await this.chooseOption(tagCode)
  }
}
