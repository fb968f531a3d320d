import type {AssetFormValues} from '../../domain/assetForm';
import type {AssetFormState} from '../../domain/evaluateAssetForm';

/** What each group of the asset form's fields receives. */
export interface AssetFieldProps {
  values: AssetFormValues;
  state: AssetFormState;
  /** Errors of empty or half-typed fields wait for the first attempt to save. */
  hasSubmitted: boolean;
  onChange: (values: AssetFormValues) => void;
}
