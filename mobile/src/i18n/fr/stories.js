export default {
  failedWrites: {
    notSaved: 'Votre version de «\u00A0{{name}}\u00A0» n’a pas été enregistrée',
    notDeleted: 'Impossible de supprimer «\u00A0{{name}}\u00A0»',
    unnamed: 'Votre changement n’a pas été enregistré',
    retry: { failed: 'Réessayer', conflict: 'Rétablir ma version' },
    discard: { failed: 'Abandonner', conflict: 'Abandonner ma version' },
    seePlan: 'Voir le forfait',
  },
};
